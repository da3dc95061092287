import events from '../../dev/samples/events.json';
import rules from './rules.json';

/** Model-written events, each with the times that the scheduling rules give for it. */
export const CASES = [...events, ...rules];

export const caseNamed = (name) => CASES.find((outline) => outline.name === name);
