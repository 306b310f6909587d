import express from 'express';
import { startHttpServer } from '../../httpServer.js';

export const startPaymentGateway = ({ port }) =>
  startHttpServer(express(), port);
