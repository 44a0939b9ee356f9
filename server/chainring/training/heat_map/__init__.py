"""A private map of every ride, as lines that are brighter where ridden more often."""
