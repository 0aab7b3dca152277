export const EXIT_FAILURE = 1;
export const EXIT_USAGE = 2;
/** The code that `status` commands of init systems use for a stopped service. */
export const EXIT_NOT_RUNNING = 3;
