import { createRoot } from 'react-dom/client';

import { Page } from './Page';
import './page.css';
import { workbench } from './workbench';

// Browser tests and benchmarks use the same controls as the panel.
Object.assign(window, { workbench });

createRoot(document.getElementById('root')!).render(<Page />);
