export const EVALUATOR_SCREENS = {};
