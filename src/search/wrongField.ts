import type { Suggestion, SuggestionKind } from './suggestion';
import { foldKey } from './text/fold';

/** Four digits or more with at most a sign and a Dutch ending, or a British or Irish code. */
const BARE_CODE =
  /^(?:[a-z]{0,3}\d{4,7}(?:[a-z]{2})?|[a-z]{1,2}\d[a-z\d]?\d[a-z]{2}|[a-z]\d\d[a-z][a-z\d]{3})$/;

/** The mode that text typed in another one seems meant for. */
function intendedKind(kind: SuggestionKind, text: string): SuggestionKind | null {
  if (kind === 'motorway') return null;
  const intended = !/\d/.test(text)
    ? 'city'
    : !/[.,]/.test(text) && BARE_CODE.test(foldKey(text))
      ? 'postal'
      : null;
  return intended === kind ? null : intended;
}

/** A mode's suggestions. When it has none but corrections, the towns or codes that the text spells join them. */
export function suggestAcrossModes(
  kind: SuggestionKind,
  text: string,
  suggest: (kind: SuggestionKind) => Suggestion[],
): Suggestion[] {
  const own = suggest(kind);
  const intended = own.every(({ corrected }) => corrected) && intendedKind(kind, text);
  if (!intended) return own;
  const others = suggest(intended).filter(({ corrected }) => !corrected);
  const isSpelled = others.length > 0 && foldKey(others[0].label) === foldKey(text);
  return isSpelled ? [others[0], ...own, ...others.slice(1)] : [...own, ...others];
}
