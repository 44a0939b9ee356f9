"""Writes the OpenAPI file: `python -m chainring.openapi OUTPUT_PATH`."""

import argparse
import json
from pathlib import Path
from typing import Any

from flask import Flask

from chainring.api.registration import register_api
from chainring.domains import import_domain_modules


def build_openapi_document() -> dict[str, Any]:
    blueprints = [module.blueprint for module in import_domain_modules("routes")]
    return dict(register_api(Flask("chainring"), blueprints).spec.to_dict())


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description="Write the OpenAPI file.")
    parser.add_argument("output_path", type=Path)
    output_path = parser.parse_args().output_path
    output_path.write_text(json.dumps(build_openapi_document(), indent=2, sort_keys=True) + "\n")
