import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
export const BACKEND_DIRECTORY = path.join(ROOT_DIRECTORY, 'backend');
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile');
export const PREVIEW_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dev');
export const BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, '.build');
export const PYTHON_PATH = path.join(BACKEND_DIRECTORY, '.venv', 'bin', 'python');
