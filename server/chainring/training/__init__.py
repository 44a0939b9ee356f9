"""Records, power curve, training load and heat map, all derived from rides."""
