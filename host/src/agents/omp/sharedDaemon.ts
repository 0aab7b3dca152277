/** Identifies OMP's background process. All of a user's sessions share it, so ending one must spare it. */
export const SHARED_DAEMON_ARGUMENT = '__omp_worker_daemon';
