interface DevPort {
  /** The environment variable that overrides the default. */
  variable: string;
  port: number;
}

function readPort(variable: string, defaultPort: number): DevPort {
  return { variable, port: Number(process.env[variable] || defaultPort) };
}

export const DEV_PORTS = {
  api: readPort('PORT', 3000),
  stripeSimulator: readPort('STRIPE_SIMULATOR_PORT', 12111),
  preview: readPort('PREVIEW_PORT', 5173),
  metro: readPort('RCT_METRO_PORT', 8081),
};

export function getLoopbackUrl({ port }: DevPort): string {
  return `http://127.0.0.1:${port}`;
}
