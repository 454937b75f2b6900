import { spawn, type ChildProcess } from 'node:child_process';

export type ServerProcess = {
  url: string;
  child: ChildProcess;
  output: () => string;
  /** Sends the signal and gives the exit code. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
};

/** Runs a server until it prints its address. If it exits first, rejects with what it printed. */
export function spawnServer(
  env: Record<string, string | undefined>,
  [command, ...args]: string[] = [process.execPath, 'dist/server.js'],
): Promise<ServerProcess> {
  const child = spawn(command!, args, { env: { PATH: process.env.PATH, PORT: '0', ...env } });
  const exited = new Promise<number | null>((resolve) => child.once('close', resolve));
  const stop = (signal?: NodeJS.Signals): Promise<number | null> => {
    child.kill(signal);
    return exited;
  };

  return new Promise((resolve, reject) => {
    let output = '';
    function read(chunk: Buffer): void {
      output += chunk;
      const url = /is at (\S+)\n/.exec(output)?.[1];
      if (url) resolve({ url, child, output: () => output, stop });
    }
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    void exited.then((code) => reject(new Error(`Exit code ${code}: ${output}`)));
  });
}
