#!/usr/bin/env node
import { runServer } from './run';

await runServer(process.env);
