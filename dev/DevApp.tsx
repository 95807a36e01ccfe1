import { devDependencies } from './dependencies';
import { App } from '../src/App';

export function DevApp() {
  return <App dependencies={devDependencies} />;
}
