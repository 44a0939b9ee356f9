"""Runs the external programs that build a region."""

import subprocess
from collections import deque
from collections.abc import Sequence
from pathlib import Path

ERROR_LINE_COUNT = 5


class RegionBuildError(Exception):
    """The message names the cause for the operator."""


def run_program(arguments: Sequence[str | Path]) -> None:
    """Raise `RegionBuildError` with the end of the output if the program fails."""
    program_name = Path(arguments[0]).name
    try:
        process = subprocess.Popen(
            arguments, stdout=subprocess.PIPE, stderr=subprocess.STDOUT, text=True, errors="replace"
        )
    except FileNotFoundError as error:
        raise RegionBuildError(f"{program_name} is not installed or not on PATH") from error
    with process:
        last_lines = deque(process.stdout or (), maxlen=ERROR_LINE_COUNT)
    if process.returncode != 0:
        output = "".join(last_lines).strip()
        raise RegionBuildError(f"{program_name} exited with status {process.returncode}: {output}")
