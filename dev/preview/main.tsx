import { createRoot } from 'react-dom/client';

import { loadFonts } from './loadFonts';
import { Workbench } from './Workbench';

const WORKBENCH_MIN_WIDTH = 800;

const root = createRoot(document.getElementById('root')!);
await loadFonts();

// The workbench loads this same page in a phone-sized frame.
if (window.innerWidth >= WORKBENCH_MIN_WIDTH) {
  root.render(<Workbench />);
} else {
  const { PreviewApp } = await import('./PreviewApp');
  root.render(<PreviewApp />);
}
