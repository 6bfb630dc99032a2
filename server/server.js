import dotenv from 'dotenv';
import { serve } from './serve.js';

dotenv.config({ quiet: true });
await serve(process.env);
