import type { DevServer } from '../server/create-dev-server';

export const DEMO_PASSWORD = 'fresh bread daily';
export const DEMO_SIGN_INS = {
  admin: 'admin@example.com',
  manager: 'manager@example.com',
  employee: 'employee@example.com',
};

/** Makes the demo company, unless it is there. The server is not listening yet, so calls go through `http.inject`. */
export async function seedDemo({ http }: DevServer): Promise<void> {
  const payload = {
    email: DEMO_SIGN_INS.admin,
    password: DEMO_PASSWORD,
    name: 'Olga',
    companyName: 'Demo',
    timezone: 'UTC',
  };
  await http.inject({ method: 'POST', url: '/auth/register', payload });
}
