import { Router } from 'express';

export const createInvoiceRouter = () => Router();
