import type { ComponentProps, ReactElement } from "react";

import { Icon, type IconSource } from "@/components/ui/Icon";

type PanelButtonProps = ComponentProps<"button"> & { icon: IconSource; label: string };

export function PanelButton({ icon, label, ...buttonProps }: PanelButtonProps): ReactElement {
  return (
    <button type="button" className="panel-button" {...buttonProps}>
      <Icon icon={icon} size={16} color="primary" />
      {label}
    </button>
  );
}
