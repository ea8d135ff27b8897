from graphlib import TopologicalSorter

import grimp


def test_modules_have_no_import_cycle():
    """import-linter compares whole packages, and domains do depend on each other's tables."""
    graph = grimp.build_graph("itacate", cache_dir=None)
    imports = {module: graph.find_modules_directly_imported_by(module) for module in graph.modules}

    assert set(TopologicalSorter(imports).static_order()) == graph.modules
