import { createRoot } from 'react-dom/client';
import { InteractionManager } from 'react-native';

import { Page } from './Page';
import './page.css';
import { handlePhoneKeys } from './standIns/phoneKeys';
import { workbench } from './workbench';

// Browser tests and benchmarks use the same controls as the panel.
Object.assign(window, { workbench });

// Without a deadline, a list waits for an idle callback to add rows, and Chromium can withhold those after a scroll.
InteractionManager.setDeadline(16);

document.addEventListener('keydown', handlePhoneKeys, true);

createRoot(document.getElementById('root')!).render(<Page />);
