import { readdirSync, readFileSync } from 'node:fs';

export const casePath = (name = '') => `test/cases/contacts/${name}`;
export const CASES = readdirSync(casePath()).filter((name) => /\.(csv|vcf|xlsx)$/.test(name));
export const expectedRows = (name) => JSON.parse(readFileSync(casePath(`${name}.expected.json`), 'utf8'));
