import dotenv from 'dotenv';
import { preloadServer } from './preload.js';

dotenv.config({ quiet: true });
await preloadServer().serve(process.env);
