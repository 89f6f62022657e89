export const PROFILER_SCREENS = {};
