import { Router } from 'express';

export const createQuoteRouter = () => Router();
