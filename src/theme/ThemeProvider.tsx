import { createContext, use, type ReactElement, type ReactNode } from "react";

import { colorsByScheme, type ColorScheme, type ThemeColors } from "./palette";

type ThemeProviderProps = { scheme: ColorScheme; children: ReactNode };
type Theme = { scheme: ColorScheme; colors: ThemeColors };

const SchemeContext = createContext<ColorScheme>("light");

/** Sets the color scheme of a subtree. The nearest provider applies. */
export function ThemeProvider({ scheme, children }: ThemeProviderProps): ReactElement {
  return <SchemeContext value={scheme}>{children}</SchemeContext>;
}

export function useTheme(): Theme {
  const scheme = use(SchemeContext);
  return { scheme, colors: colorsByScheme[scheme] };
}
