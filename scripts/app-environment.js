const dotenv = require('dotenv');

/** The variables that an entry point may import from `@env`. */
const APP_VARIABLE_NAMES = ['API_URL', 'DEBUG_CARD_TERMINAL', 'PORT', 'STRIPE_SIMULATOR_PORT'];

/**
 * Returns the values that react-native-dotenv inlines, in its order of precedence.
 *
 * @param {'development' | 'production'} babelMode
 * @returns {Record<string, string | undefined>}
 */
function readAppVariables(babelMode) {
  const mode = process.env.APP_ENV || babelMode;
  const fileValues = {};
  dotenv.config({
    path: [`.env.${mode}.local`, '.env.local', `.env.${mode}`, '.env'],
    processEnv: fileValues,
    quiet: true,
  });
  return Object.fromEntries(
    APP_VARIABLE_NAMES.map(name => [name, process.env[name] || fileValues[name]]),
  );
}

/** @param {string | undefined} apiUrl */
function assertHttpsApiUrl(apiUrl) {
  if (!apiUrl?.startsWith('https://') || !URL.canParse(apiUrl)) {
    throw new Error(
      `API_URL must be an https URL in a release build, but is ${JSON.stringify(apiUrl)}. ` +
        'Set it in .env or in the environment.',
    );
  }
}

module.exports = { APP_VARIABLE_NAMES, assertHttpsApiUrl, readAppVariables };
