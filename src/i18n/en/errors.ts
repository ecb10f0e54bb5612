import { en } from "../catalogs/en";

export const { errors } = en;
