#!/usr/bin/env -S node --max-semi-space-size=8
// On a large machine, Node 24 would otherwise keep over 100 MB more for short-lived objects.
import { runServer } from './run';

await runServer(process.env);
