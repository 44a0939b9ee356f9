"""The rider's profile, with dated FTP and weight."""
