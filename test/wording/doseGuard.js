const FORBIDDEN_PATTERNS = {
  dose: /nicotine|\b(\d+ ?)?(mg|mcg|ml)\b|milligram|\bdos(e|es|age|ing)\b|\bstrength|\bpuffs?\b|\btar\b/i,
  conversion:
    /cigar|\bvap(e|es|ing|ou?r)\b|e-cig|\bpouch|\bsnus\b|\bgum\b|\bpatch(es)?\b|lozenge|equivalen|\bsmok(e|es|ed|er|ers|ing)\b/i,
  health:
    /\bharm|\brisk|\bsafer\b|healthier|\btoxi|\blungs?\b|cancer|blood pressure|heart (rate|attack|disease)|circulation|carbon monoxide|\bheal(s|ed|ing)?\b|\bdetox|\b(of life|life (regained|gained|expectancy))|\b(body|health) (\w+ ){0,3}(recover|improv|repair)/i,
  prediction:
    /\bchances?\b|\bodds\b|success rate|\b(more|less) likely|\bpredict|\byou(?: will|['’]ll) (quit|succeed|be free|stop for good)|guarantee/i,
  brand: /\b(iqos|heets|terea|glo|ploom|neostiks?|fiit|marlboro)\b/i,
};

/** Splits identifiers such as `nicotineMg` and `puff_count` into words. */
function splitWords(text) {
  return text.replace(/([a-z])([A-Z])/g, '$1 $2').replace(/_/g, ' ');
}

/** @returns The names of the no-dose-equivalence rules that `text` breaks. */
export function findDoseViolations(text) {
  return Object.keys(FORBIDDEN_PATTERNS).filter(name =>
    FORBIDDEN_PATTERNS[name].test(splitWords(text)),
  );
}

/** @returns `[key, text]` for every string in a nested resource. */
export function listStrings(resource, prefix = '') {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : listStrings(value, `${prefix}${key}.`),
  );
}
