export const LIMITS = {
  tasks: 300,
  vendors: 100,
  eventName: 80,
  taskName: 60,
  vendorName: 60,
  notes: 500,
  durationMin: { min: 1, max: 1440 },
  clashWindowMin: { min: 0, max: 120 },
  year: { min: 2000, max: 2099 },
} as const;

export const DEFAULT_DURATION_MIN = 30;

export const DEFAULT_CLASH_WINDOW_MIN = 10;
