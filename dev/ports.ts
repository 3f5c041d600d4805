export const DEV_PORTS = { app: 8081, server: 8000, cloudflare: 8787 };
