require('fast-check').configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 2027) });
