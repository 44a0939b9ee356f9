"""Settings that gunicorn reads when it starts in this directory."""

# A worker trains the coach's models before its first heartbeat, which can take longer than the
# default of 30 s when several workers start on few cores.
timeout = 120
