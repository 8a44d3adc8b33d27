/** How long a deactivated porter can still upload work that was recorded earlier. */
export const UPLOAD_GRACE_PERIOD_HOURS = 72;

export const INVITATION_LIFETIME_DAYS = 7;
export const EMAILED_RESET_LINK_LIFETIME_MINUTES = 60;
export const SHARED_RESET_LINK_LIFETIME_HOURS = 24;
