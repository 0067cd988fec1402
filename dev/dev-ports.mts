export const DEV_PORTS = {
  api: Number(process.env.PORT ?? 3000),
  stripeSimulator: Number(process.env.STRIPE_SIMULATOR_PORT ?? 12111),
  preview: Number(process.env.PREVIEW_PORT ?? 5173),
  metro: Number(process.env.RCT_METRO_PORT ?? 8081),
};
