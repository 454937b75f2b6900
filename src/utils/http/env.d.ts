declare const process: { env: { SERVER_URL: string } };
