/** Where the backend listens, and a development build looks for it, unless told otherwise. */
export const DEFAULT_BACKEND_PORT = 4180;
