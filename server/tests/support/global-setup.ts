import { dropDatabase, generateDatabaseUrl, prepareDatabase } from '../../dev/databases.js';

/** Migrates one template database per run, which each test file then clones. */
export default async function setUpTemplateDatabase(project) {
  const templateUrl = generateDatabaseUrl('lapel_template');
  await prepareDatabase(templateUrl);
  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
