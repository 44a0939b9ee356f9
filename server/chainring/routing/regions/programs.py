"""Runs the external programs that build a region."""

import subprocess
from collections import deque
from collections.abc import Sequence
from pathlib import Path

from tqdm import tqdm

ERROR_LINE_COUNT = 5


class RegionBuildError(Exception):
    """The message names the cause for the operator."""


def run_program(arguments: Sequence[str | Path]) -> None:
    """Show the latest output line on a terminal; raise with the last lines on failure."""
    program_name = Path(arguments[0]).name
    try:
        process = subprocess.Popen(
            arguments, stdout=subprocess.PIPE, stderr=subprocess.STDOUT, text=True, errors="replace"
        )
    except FileNotFoundError as error:
        raise RegionBuildError(f"{program_name} is not installed or not on PATH") from error
    last_lines: deque[str] = deque(maxlen=ERROR_LINE_COUNT)
    with process, tqdm(bar_format="{elapsed} {desc}", leave=False, disable=None) as status:
        for line in process.stdout or ():
            last_lines.append(line)
            status.set_description_str(line.strip())
    if process.returncode != 0:
        output = "".join(last_lines).strip()
        raise RegionBuildError(f"{program_name} exited with status {process.returncode}: {output}")
