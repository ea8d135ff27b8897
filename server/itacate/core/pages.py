"""HTML pages that the server renders for browsers."""

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

# Pages show text that users wrote, so the policy allows no script at all.
CONTENT_SECURITY_POLICY = (
    "default-src 'none'; style-src 'unsafe-inline'; img-src http: https: data:; "
    "font-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
)

_environment = Environment(
    loader=PackageLoader("itacate", package_path="."),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_page(
    template_path: str, *, language: str, status_code: int = 200, **context: object
) -> HTMLResponse:
    """Render `template_path`, which is relative to the `itacate` package."""
    template = _environment.get_template(template_path)
    return HTMLResponse(
        template.render(language=language, **context),
        status_code=status_code,
        headers={
            "Content-Language": language,
            "Content-Security-Policy": CONTENT_SECURITY_POLICY,
            "Referrer-Policy": "no-referrer",
            "Vary": "Accept-Language",
            "X-Content-Type-Options": "nosniff",
        },
    )
