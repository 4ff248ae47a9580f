import type { ReactElement } from "react";

import { Text } from "@/components/ui/Text";
import { splitAtMatches } from "@/domain/search";
import { createThemedStyles } from "@/theme";

const MATCH_VARIANTS = { body: "bodyStrong", subtitle: "subtitle" } as const;

type HighlightedTextProps = {
  text: string;
  terms: readonly string[];
  variant: keyof typeof MATCH_VARIANTS;
  numberOfLines?: number;
};

export function HighlightedText({
  text,
  terms,
  variant,
  numberOfLines,
}: HighlightedTextProps): ReactElement {
  const styles = useStyles();
  return (
    <Text variant={variant} numberOfLines={numberOfLines}>
      {splitAtMatches(text, terms).map((segment, index) =>
        segment.isMatch ? (
          <Text
            key={index}
            testID="search-match"
            variant={MATCH_VARIANTS[variant]}
            color="primary"
            style={styles.match}
          >
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  match: { backgroundColor: colors.primaryTint },
}));
