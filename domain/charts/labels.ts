import { clamp, type Canvas } from './shapes';

/** Centred on `x`. */
export interface Label {
  text: string;
  x: number;
  width: number;
}

const LABEL_GAP = 6;

/** A generous guess for Inter: SVG text cannot be measured before it is drawn. */
export function textWidth(text: string, fontSize: number): number {
  let ems = 0;
  for (const character of text) {
    if (' ,.:\u00a0\u202fil'.includes(character)) ems += 0.32;
    else if ('MWmw%'.includes(character) || character >= '\u2e80') ems += 1;
    else ems += character >= 'a' && character <= 'z' ? 0.59 : 0.66;
  }
  return ems * fontSize;
}

/** The largest size, up to `fontSize`, at which the text stays on one line. */
export function fittedFontSize(text: string, width: number, fontSize: number): number {
  return Math.min(fontSize, Math.floor(width / textWidth(text, 1)));
}

/** Moves the label in from the edge where it would be cut off. */
export function labelAt(text: string, x: number, canvas: Pick<Canvas, 'width' | 'fontSize'>): Label {
  const width = textWidth(text, canvas.fontSize);
  return { text, width, x: clamp(x, width / 2, canvas.width - width / 2) };
}

/** Keeps the earlier of any two labels that would touch. */
export function withoutCollisions(labels: readonly Label[]): Label[] {
  const kept: Label[] = [];
  for (const label of labels) {
    const clear = (other: Label) =>
      Math.abs(other.x - label.x) >= (other.width + label.width) / 2 + LABEL_GAP;
    if (kept.every(clear)) kept.push(label);
  }
  return kept;
}

/** How to label a row of columns: every `step`th counted from `anchor`, with the first step that fits. */
export interface Labelling {
  steps: readonly number[];
  anchor: number;
  textOf: (index: number) => string;
}

export function evenLabels(
  centres: readonly number[],
  { steps, anchor, textOf }: Labelling,
  canvas: Canvas,
): Label[] {
  let fitting: Label[] = [];
  for (const step of steps) {
    // Formatting dates is slow, so pass over a step that is plainly too tight.
    if (step !== steps.at(-1) && centres.length / step > canvas.width / (2.5 * canvas.fontSize)) continue;
    const wanted = centres.flatMap((x, index) =>
      (index - anchor) % step === 0 ? [labelAt(textOf(index), x, canvas)] : [],
    );
    fitting = withoutCollisions(wanted);
    if (fitting.length === wanted.length) break;
  }
  return fitting;
}
