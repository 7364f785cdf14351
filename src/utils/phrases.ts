type Optional = string | false | null | undefined;

/** The phrases that apply, out of a list written with conditions. */
export const phrases = (...candidates: Optional[]) =>
  candidates.filter((phrase): phrase is string => Boolean(phrase));

export const dotted = (...candidates: Optional[]) =>
  phrases(...candidates).join(' · ');
