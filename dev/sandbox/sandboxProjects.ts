import path from 'node:path';
import { createGitRepository, type FileTree, writeFileTree } from '../host/gitRepository';

const COMMITTED_FILES: FileTree = {
  'README.md': '# API\n\nRun `npm start`, then open http://localhost:3000.\n',
  'package.json': '{\n  "name": "api",\n  "private": true\n}\n',
  'src/auth/legacyToken.ts':
    'export const readToken = (url: URL) => url.searchParams.get("token");\n',
  'src/auth/session.ts': `export async function requireSession(request: Request) {
  const session = await findSession(request);
  if (!session || !session.expiresAt) {
    return redirect('/login');
  }

  await touchSession(session.id);
  return session;
}
`,
};

const UNCOMMITTED_CHANGES: FileTree = {
  'migrations/0042_session_expiry.sql': `UPDATE sessions
SET expires_at = created_at + INTERVAL '30 days'
WHERE expires_at IS NULL;
`,
  'src/auth/legacyToken.ts': null,
  'src/auth/session.ts': `export async function requireSession(request: Request) {
  const session = await findSession(request);
  if (!session) {
    return redirect('/login');
  }
  if (isExpired(session)) {
    return redirect('/login?expired=1');
  }

  await touchSession(session.id);
  return session;
}
`,
};

const PLAIN_PROJECT_FILES: FileTree = {
  'experiments/notes.md': '# Ideas\n\n- Index documents in batches.\n',
  'experiments/scratch.py': 'print(sum(range(100)))\n',
  'website/content/pricing.md': '# Pricing\n\nFree for personal use.\n',
};

/** Creates the projects under `~/code`. `api` is a git repository with uncommitted changes. */
export async function createSandboxProjects(homeDirectory: string): Promise<void> {
  const codeDirectory = path.join(homeDirectory, 'code');
  const repositoryDirectory = path.join(codeDirectory, 'api');
  await writeFileTree(codeDirectory, PLAIN_PROJECT_FILES);
  await createGitRepository(repositoryDirectory, COMMITTED_FILES);
  await writeFileTree(repositoryDirectory, UNCOMMITTED_CHANGES);
}
