// These preview the defaults of server/chainring/users/defaults.py.
const DEFAULT_FTP_W_PER_KG = 2.5;
const MAX_FTP_W = 600;

export function estimateFtpW(weightKg: number): number {
  return Math.min(MAX_FTP_W, Math.round(DEFAULT_FTP_W_PER_KG * weightKg));
}

export function estimateMaxHr(birthYear: number): number {
  return Math.round(208 - 0.7 * (new Date().getFullYear() - birthYear));
}
