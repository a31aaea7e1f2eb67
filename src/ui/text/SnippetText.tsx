import {
  formatSnippet,
  trimLeadingContext,
  trimPartialWords,
  type SnippetContent,
} from '../format';
import type { AppTextProps } from './AppText';
import { getTextAlignment } from './getTextAlignment';
import { HighlightedText } from './HighlightedText';

const COLLAPSED_LINE_COUNT = 2;

interface SnippetTextProps extends Omit<AppTextProps, 'children'> {
  readonly snippet: SnippetContent;
  /** Shows two lines, and trims the leading context so that the first hit is on one of them. */
  readonly isCollapsed?: boolean;
}

export function SnippetText({
  snippet,
  isCollapsed = false,
  style,
  ...textProps
}: SnippetTextProps) {
  const content = trimPartialWords(snippet);
  const { text, highlights } = formatSnippet(isCollapsed ? trimLeadingContext(content) : content);
  return (
    <HighlightedText
      numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
      {...textProps}
      text={text}
      highlights={highlights}
      style={[{ textAlign: getTextAlignment(text) }, style]}
    />
  );
}
