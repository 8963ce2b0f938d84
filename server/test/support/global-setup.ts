import type { TestProject } from 'vitest/node';
import { connectDatabase, migrateDatabase } from '../../src/database/database.js';
import { cloneDatabase } from './postgres.js';

declare module 'vitest' {
  export interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one template database per run. Each test file clones it. */
export default async function createTemplateDatabase(project: TestProject) {
  const template = await cloneDatabase('template0');
  const database = connectDatabase({ connectionString: template.url });
  try {
    await migrateDatabase(database);
  } catch (error) {
    await template.drop();
    throw error;
  } finally {
    await database.$client.end();
  }
  project.provide('templateDatabaseName', template.name);
  return template.drop;
}
