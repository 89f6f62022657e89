import {writeFile} from 'node:fs/promises';
import {generateOpenApi, OPENAPI_FILE_URL} from './generateOpenApi.js';

await writeFile(OPENAPI_FILE_URL, `${JSON.stringify(await generateOpenApi(), null, 2)}\n`);
