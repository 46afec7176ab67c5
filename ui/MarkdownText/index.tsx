import Markdown from 'react-native-markdown-display';

import { SPACE } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';

export function MarkdownText({ source }: { source: string }) {
  const { colors, typography } = useTheme();
  const style = {
    body: { ...typography.body, color: colors.text },
    // The weight is part of the font file; a second one would make Android fall back to its own font.
    strong: { fontWeight: 'normal' as const, ...typography.strong },
    list_item: { marginVertical: SPACE.tiny },
  };
  return <Markdown style={style}>{source}</Markdown>;
}
