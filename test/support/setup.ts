import { configureGlobal } from 'fast-check';

import { TestPhone } from './TestPhone';

configureGlobal({ seed: Number(process.env.SEED ?? 20270114) });

afterAll(() => TestPhone.removeAll());
