import { createHash } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildSync } from 'esbuild';

const PDF_DIRECTORY = join(__dirname, '../src/device/pdf');

function bundleScript(): string {
  const { outputFiles } = buildSync({
    entryPoints: [join(PDF_DIRECTORY, 'pageScript.ts')],
    bundle: true,
    minify: true,
    write: false,
    format: 'esm',
    // The oldest engines that the legacy build of pdf.js supports.
    target: ['safari16.4', 'chrome103'],
    logLevel: 'error',
  });
  const script = outputFiles.map(file => file.text).join('');
  // esbuild escapes `</script`, but an opening tag can also derail the HTML parser.
  if (/<script/i.test(script)) {
    throw new Error('The bundle contains "<script" and cannot be inlined');
  }
  return script;
}

/** The policy allows this one script and no request of any kind. */
function createPageHtml(script: string): string {
  const hash = createHash('sha256').update(script).digest('base64');
  const policy = `default-src 'none'; script-src 'sha256-${hash}'; base-uri 'none'; form-action 'none'`;
  return [
    '<!DOCTYPE html><html><head><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${policy}">`,
    `</head><body><script type="module">${script}</script></body></html>`,
  ].join('');
}

writeFileSync(
  join(PDF_DIRECTORY, 'page.generated.json'),
  JSON.stringify({ html: createPageHtml(bundleScript()) }),
);
