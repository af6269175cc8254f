import './global.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import Head from 'expo-router/head';
import { useEffect, useState } from 'react';
import { ServicesContext } from '@/contexts/ServicesContext';
import type { Device } from '@/lib/device/Device';
import { createServices } from '@/services/createServices';

const routes = require.context('./app', true, /\.tsx$/);

type RootProps = { device: Device };

export function Root({ device }: RootProps) {
  const [services] = useState(() => createServices(device));
  useEffect(() => services.start(), [services]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <Head.Provider>
          <ExpoRoot context={routes} />
        </Head.Provider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
