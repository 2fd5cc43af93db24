import { serveWebExport } from './webExport';

void serveWebExport(Number(process.argv[2]));
