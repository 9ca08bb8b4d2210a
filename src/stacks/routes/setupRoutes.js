export const AGE_GATE_ROUTES = [];

export const BLOCKED_ROUTES = [];

export const SETUP_ROUTES = [];
