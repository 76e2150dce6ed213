import { sizes, typeScale } from '@/theme/tokens';

const [CODE_SIZE, CODE_LINE] = typeScale['3xl'];
const [ASIDE_SIZE] = typeScale.xs;
/** A tabular digit with its share of the spacing, as a fraction of the font size. */
const DIGIT_WIDTH = 0.75;
/** The screen's edges, the ring, and the card's padding and gaps. */
const AROUND_THE_CODES = 2 * sizes.edge + sizes.touch + 42;
const MONOGRAM_WIDTH = sizes.touch + 12;

interface CodeLayout {
  showsMonogram: boolean;
  codeStyle: { fontSize: number; lineHeight: number };
}

/**
 * A code that is cut or wraps is useless, so it takes the largest size, up to the user's own, at
 * which it fits on one line beside the upcoming code. The monogram gives way first.
 */
export function codeLayout(
  { width, fontScale }: { width: number; fontScale: number },
  digits: number,
): CodeLayout {
  const showsMonogram = width / fontScale >= sizes.roomy;
  const room =
    Math.min(width, sizes.readable) - AROUND_THE_CODES - (showsMonogram ? MONOGRAM_WIDTH : 0);
  const fitting = Math.floor(room / (digits * DIGIT_WIDTH)) - ASIDE_SIZE;
  const fontSize = Math.max(ASIDE_SIZE, Math.min(CODE_SIZE * fontScale, fitting));
  const lineHeight = CODE_LINE * Math.max(1, fontSize / CODE_SIZE);
  return { showsMonogram, codeStyle: { fontSize, lineHeight } };
}
