import { Router } from 'express';

export const createBookingRouter = () => Router();
