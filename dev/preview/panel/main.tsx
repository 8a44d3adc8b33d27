import { createRoot } from 'react-dom/client';
import { getElementById } from '../getElementById';
import { PreviewPage } from './PreviewPage';

createRoot(getElementById('root')).render(<PreviewPage />);
